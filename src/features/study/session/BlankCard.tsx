import { AppText } from '@/components/AppText';

import type { Blank } from '../exercises/exercise';
import type { UnitMaterial } from '../exercises/study-material';
import { PracticeCard } from './PracticeCard';
import type { MaskedLine } from './PracticeLine';
import { useDisplayFontSize } from './use-display-font-size';

/** A longer line is set smaller, so that the answer stays on screen with it. */
const MAX_LARGE_LINE_LENGTH = 12;

interface BlankCardProps extends Pick<MaskedLine, 'revealColor'> {
  blank: Blank;
  material: UnitMaterial;
}

/** A line with one character missing, under the line that leads to it. */
export function BlankCard({ blank: { line, characterIndex }, material, revealColor }: BlankCardProps) {
  const previousLine = material.lines[line.lineIndex - 1];
  const isLarge = line.text.length <= MAX_LARGE_LINE_LENGTH;
  const fontSize = useDisplayFontSize(isLarge ? 34 : 24);
  return (
    <PracticeCard
      passage={material.passage}
      fontSize={fontSize}
      lines={[{ line, hiddenIndexes: [characterIndex], revealColor }]}
    >
      {previousLine && (
        <AppText variant="verse" fontSize={Math.max(16, fontSize * 0.6)} color="textSecondary" align="center">
          {previousLine.text}
        </AppText>
      )}
    </PracticeCard>
  );
}
