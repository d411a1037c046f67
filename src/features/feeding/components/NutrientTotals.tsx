import { useState } from 'react';

import { Legend } from '@/components/charts/Legend';
import { TargetBar } from '@/components/charts/TargetBar';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Fact } from '@/components/common/Card';
import { Column, Line } from '@/components/common/Stack';
import { Txt } from '@/components/common/Txt';
import { seriesColours } from '@/constants/theme';
import { distinct } from '@/domain/lists';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/i18n/locale';

import { feedName, nutrientText, percentText, totalText } from '../describe';
import type { Plan, PlanFeed } from '../queries';

const VERDICT_LOOKS = {
  low: { tone: 'warning', icon: 'arrow-down' },
  met: { tone: 'good', icon: 'checkmark' },
  high: { tone: 'warning', icon: 'arrow-up' },
  uncertain: { tone: 'neutral', icon: 'help' },
} as const;

/** Each nutrient's daily total and, where it has a target, its bar stacked by feed. */
export function NutrientTotals({ plan: { portions, totals } }: { plan: Plan }) {
  const format = useFormat();
  const { t } = format;
  const [isItemised, setItemised] = useState(false);
  const feeds = distinct(portions.map(({ feed }) => feed));
  const colourOf = (feed: PlanFeed) => seriesColours[feeds.indexOf(feed) % seriesColours.length]!;
  const hasTargets = totals.some(({ target }) => target !== null);

  return (
    <>
      {totals.map((total) => {
        const { nutrient, shares, lacking, target, verdict } = total;
        const name = t(`feeding.nutrient.${nutrient}`);
        const [amount, percent] = [totalText(total, format), percentText(total, format)];
        return (
          <Column key={nutrient} gap="xs">
            <Line>
              <Txt variant="strong" fill>
                {name}
              </Txt>
              <Txt variant="strong" colour="blue">
                {amount}
              </Txt>
            </Line>
            {target !== null && verdict && percent && (
              <>
                <TargetBar
                  summary={joinParts(name, amount, percent)}
                  parts={shares.map((it) => ({
                    percent: (100 * it.amount) / target,
                    colour: colourOf(it.feed),
                  }))}
                />
                <Line wrap>
                  <Badge label={t(`feeding.verdict.${verdict}`)} {...VERDICT_LOOKS[verdict]} />
                  <Txt variant="small" colour="muted">
                    {percent}
                  </Txt>
                </Line>
              </>
            )}
            {lacking.length > 0 && (
              <Txt variant="caption" colour="muted">
                {t('feeding.lacking', { feeds: lacking.map((feed) => feedName(feed, format)).join(', ') })}
              </Txt>
            )}
            {isItemised &&
              shares.map((it) => (
                <Fact
                  key={it.feed.id}
                  label={feedName(it.feed, format)}
                  value={nutrientText(nutrient, it.amount, format)}
                />
              ))}
          </Column>
        );
      })}
      {hasTargets && (
        <Legend
          items={feeds.map((feed) => ({
            label: feedName(feed, format),
            colour: colourOf(feed),
            shape: 'block',
          }))}
        />
      )}
      <Txt variant="caption" colour="muted">
        {t(hasTargets ? 'feeding.markHint' : 'feeding.noTargets')}
      </Txt>
      {feeds.length > 1 && (
        <Button
          compact
          look="outline"
          label={t(isItemised ? 'feeding.hideShares' : 'feeding.showShares')}
          onPress={() => setItemised(!isItemised)}
        />
      )}
    </>
  );
}
