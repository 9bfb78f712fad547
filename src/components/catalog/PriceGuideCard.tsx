import { formatMoney, formatNumber } from '@troyline/domain/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ValuedGuide } from '../../hooks/usePriceGuide';
import type { Resource } from '../../utils/resource';
import { CARD_PADDING } from '../../utils/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { HeroAmount } from '../ui/HeroAmount';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { StampGuide } from './StampGuide';

const TITLE = 'Price guide';
const CODE_ADVICE = 'The code on the body gives the value of yours.';

/** Every state has the same three lines, so the rows below stay put when the guide arrives. */
function describeGuide({ value: guide, error }: Resource<ValuedGuide>) {
  if (!guide) {
    return {
      title: TITLE,
      headline: error ? 'Could not be loaded' : 'Working it out…',
      advice: `It covers every converter that fits. ${CODE_ADVICE}`,
    };
  }
  if (guide.matchCount === null) {
    return {
      title: TITLE,
      headline: 'Which model is it?',
      advice: 'Too many converters fit for a useful range. Type the full model after the brand.',
    };
  }
  const title = `${TITLE} · ${formatNumber(String(guide.matchCount))} converters fit`;
  if (guide.amounts.length === 0) {
    return {
      title,
      headline: 'No range yet',
      advice: `Some hold a metal that has no price. ${CODE_ADVICE}`,
    };
  }
  return {
    title,
    headline: guide.amounts.map((amount) => formatMoney(amount, guide.currency)).join(' – '),
    advice: `Half of them are worth this much. ${CODE_ADVICE}`,
  };
}

interface PriceGuideCardProps {
  guide: Resource<ValuedGuide>;
  /** False while the guide is for an earlier query than the one in the field. */
  isCurrent: boolean;
}

export function PriceGuideCard({ guide, isCurrent }: PriceGuideCardProps) {
  const [isStampShown, setIsStampShown] = useState(false);
  const { title, headline, advice } = describeGuide(guide);
  return (
    <Card gap={2} testID="price-guide" style={!isCurrent && styles.outdated}>
      <Text size="caption" color="muted">
        {title}
      </Text>
      <HeroAmount
        text={headline}
        size="title"
        color={guide.value ? 'ink' : 'muted'}
        testID="guide-range"
      />
      <Text size="caption">{advice}</Text>
      {isStampShown && <StampGuide />}
      <Row gap={24} rowGap={0} wrap style={styles.links}>
        <Button
          variant="link"
          label={isStampShown ? 'Hide the drawing' : 'Where to find the code'}
          onPress={() => setIsStampShown(!isStampShown)}
        />
        {guide.error && !guide.value && (
          <Button variant="link" label="Try again" onPress={guide.refresh} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
  links: { marginTop: -6, marginBottom: 2 - CARD_PADDING },
});
