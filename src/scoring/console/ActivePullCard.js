import { StyleSheet, View } from 'react-native';

import { formatAttempt } from '@src/format/pull';
import { joinDetails, joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { HeroCard } from '@src/ui/HeroCard';
import { Text } from '@src/ui/Text';

import { HeroButton } from './HeroButton';
import { MAX_CONSOLE_TEXT_SCALE } from './Keypad';
import { getInputFigure, getInputNote } from './describeInput';
import { getHookNumber } from './pullLists';

function CardText(props) {
  return <Text maxFontSizeMultiplier={MAX_CONSOLE_TEXT_SCALE} {...props} />;
}

function InputFigure({ form, decimalCount, isCompact }) {
  const figure = getInputFigure(form);
  const hasDistance = form.text !== '';
  const unit = hasDistance || !figure ? 'ft' : '';
  const flag = hasDistance && ((form.fullPull && 'Full pull') || (form.disqualified && 'DQ'));
  return (
    <View
      accessible
      aria-label={`Distance: ${figure ? joinPhrases(figure, flag) : 'empty'}`}
      style={styles.figure}
    >
      <Text
        variant={isCompact ? 'figureLarge' : 'figureHuge'}
        color="onHero"
        maxFontSizeMultiplier={1}
        style={!figure && styles.placeholder}
      >
        {figure ?? (0).toFixed(decimalCount)}
      </Text>
      <CardText variant="name" color="onHero">
        {joinDetails(unit, flag)}
      </CardText>
    </View>
  );
}

/** Who the keypad scores and what has been typed. `action` is `{ title, onPress }`. */
export function ActivePullCard({ scoringClass, pull, form, isCompact, action }) {
  const { entry, attempt } = pull;
  const note = getInputNote(form, pull, scoringClass);
  const hookTitle = form.mode === 'editing' ? 'Editing hook' : 'Hook';
  const overline = joinDetails(
    `${hookTitle} ${getHookNumber(scoringClass, entry)}`,
    formatAttempt(attempt),
  );

  return (
    <HeroCard style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.header}>
        <View
          accessible
          role="heading"
          aria-label={joinPhrases(entry.driverName, entry.vehicleName, overline)}
          style={styles.names}
        >
          <CardText variant="overline" color="onHeroAccent">
            {overline}
          </CardText>
          <Text variant={isCompact ? 'figure' : 'heading'} color="onHero" numberOfLines={2}>
            {entry.driverName}
          </Text>
          <CardText
            variant={isCompact ? 'secondary' : 'body'}
            color="onHeroSecondary"
            numberOfLines={1}
          >
            {entry.vehicleName}
          </CardText>
        </View>
        <HeroButton {...action} />
      </View>
      <View style={styles.input}>
        <InputFigure form={form} decimalCount={scoringClass.decimalCount} isCompact={isCompact} />
        <CardText
          role={form.error ? 'alert' : 'status'}
          aria-live="polite"
          variant="label"
          color={form.error || note.isHighlighted ? 'first' : 'onHeroSecondary'}
          align="right"
          style={[styles.note, isCompact && styles.compactNote]}
        >
          {form.error ?? note.text}
        </CardText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', paddingTop: spacing.md, paddingBottom: 6 },
  compactCard: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  input: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  placeholder: { opacity: 0.45 },
  note: { flexGrow: 1, flexBasis: 96, marginBottom: spacing.md },
  compactNote: { marginBottom: spacing.sm },
});
