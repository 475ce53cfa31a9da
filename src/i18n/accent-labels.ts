import { msg } from '@lingui/core/macro';

export const ACCENT_LABELS = {
  cinnabar: msg`Cinnabar`,
  leather: msg`Leather`,
  jade: msg`Jade`,
  indigo: msg`Indigo`,
  plum: msg`Plum`,
};
