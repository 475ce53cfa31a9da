import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { AppBar, navigateBack, SectionLabel } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { openPassage } from '@/features/navigation/routes';

import { FOOTER_BUTTON_STYLE, FooterLayout } from '../FooterLayout';
import { HeroCard } from '../HeroCard';
import { LevelRow } from '../LevelRow';
import { FAIL_ACCURACY, PASS_ACCURACY } from '../mastery-rules';
import { useStudyLabels } from '../use-study-labels';
import { PracticeCard } from './PracticeCard';
import { isCorrectAnswer, type Answer, type LevelChange, type Session } from './session-results';

interface SessionResultProps {
  session: Session;
  answers: Answer[];
  /** The saving of the session, or of the one that this session retries. */
  save: { data: LevelChange[] | undefined; isError: boolean; onRetry(): void };
  onRetryMissed(): void;
  onStudyMore(): void;
}

export function SessionResult({ session, answers, save, onRetryMissed, onStudyMore }: SessionResultProps) {
  const { t } = useLingui();

  const { modeLabels } = useStudyLabels();
  const correctCount = answers.filter(isCorrectAnswer).length;
  const totalCount = answers.length;
  const accuracy = correctCount / totalCount;
  const percentage = Math.floor(accuracy * 100);
  const passages = [...new Set(session.materials.map(({ passage }) => passage))];
  const missedLines = [...new Set(answers.flatMap((answer) => answer.missedLines))].sort(
    (first, second) => first.lineIndex - second.lineIndex,
  );

  function getVerdict(): string {
    if (session.isRetry) return t`A retry is for practice, and does not change your levels.`;
    if (accuracy >= PASS_ACCURACY) return t`Well remembered.`;
    return accuracy < FAIL_ACCURACY
      ? t`Read it through once more, then try again.`
      : t`Getting there. 90% takes you up a level.`;
  }

  function renderLevels() {
    if (save.isError) {
      return (
        <ListRow
          icon="error-outline"
          label={t`This session is not saved yet`}
          description={t`Free some storage space, then tap to save it.`}
          isDestructive
          onPress={save.onRetry}
        />
      );
    }
    if (!save.data) return <Skeleton groupCount={1} />;
    return passages.flatMap((passage) =>
      save.data
        ?.filter(({ passageId }) => passageId === passage.id)
        .map((change) => (
          <LevelRow key={`${passage.id}:${change.paragraphIndex}`} passage={passage} {...change} />
        )),
    );
  }

  return (
    <>
      <AppBar backIcon="close" backLabel={t`Done`} />
      <FooterLayout
        footer={
          <>
            <Button variant="tonal" label={t`Study more`} onPress={onStudyMore} style={FOOTER_BUTTON_STYLE} />
            {missedLines.length > 0 ? (
              <Button label={t`Retry missed`} onPress={onRetryMissed} style={FOOTER_BUTTON_STYLE} />
            ) : (
              <Button label={t`Finish`} onPress={navigateBack} style={FOOTER_BUTTON_STYLE} />
            )}
          </>
        }
      >
        <HeroCard
          classicId={passages[0]?.classicId ?? 'shijing'}
          overline={`${modeLabels[session.mode]} · ${t`Session complete`}`}
        >
          <View style={styles.score}>
            <AppText variant="screenTitle" color="onHero" fontSize={48} role="heading">
              {t`${correctCount} of ${totalCount}`}
            </AppText>
            <AppText variant="sheetTitle" color="onHeroSecondary">{`${percentage}%`}</AppText>
          </View>
          <AppText variant="quote" color="onHeroSecondary">
            {getVerdict()}
          </AppText>
        </HeroCard>
        <Card style={styles.list}>{renderLevels()}</Card>

        {passages.map((passage) => {
          const title = passage.title.zh;
          const lines = missedLines.filter(({ passageId }) => passageId === passage.id);
          return (
            lines.length > 0 && (
              <View key={passage.id}>
                <SectionLabel>{t`Missed · ${title}`}</SectionLabel>
                <PracticeCard
                  passage={passage}
                  fontSize={21}
                  lines={lines.map((line) => ({ line }))}
                  lineAction={{
                    hint: t`Opens the passage at this line`,
                    onPress: (line) => openPassage(passage.id, line.lineIndex),
                  }}
                />
              </View>
            )
          );
        })}

        <Card style={styles.list}>
          {passages.map((passage) => {
            const title = passage.title.zh;
            return (
              <ListRow
                key={passage.id}
                icon="menu-book"
                label={t`Read ${title}`}
                hasChevron
                onPress={() => openPassage(passage.id)}
              />
            );
          })}
        </Card>
      </FooterLayout>
    </>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  list: { paddingVertical: 6 },
});
