import { assembleFixture } from '../../../test/support/corpus-fixtures';
import { computeGlossCoverage } from './totals';

test('counts each character once, and a compound only where it is whole', () => {
  const { passage } = assembleFixture({ segments: ['君子好逑，君，子不來。'] });
  expect(computeGlossCoverage([passage], [{ head: '君子' }, { head: '君' }, { head: '逑' }])).toBe(50);
});
