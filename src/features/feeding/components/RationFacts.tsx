import { Fact } from '@/components/common/Card';
import { Column } from '@/components/common/Stack';
import { Txt } from '@/components/common/Txt';
import { distinct, groupBy } from '@/domain/lists';
import { sum } from '@/domain/numbers';
import { rationFigures } from '@/domain/nutrition/figures';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/i18n/locale';

import { feedName } from '../describe';
import type { Plan } from '../queries';

const SUPPLY_DAYS = 30;

export function RationFacts({ plan, isGroup }: { plan: Plan; isGroup: boolean }) {
  const format = useFormat();
  const { t } = format;
  const { portions, weightKg, system, head } = plan;
  const { dryMatterKg, mineralRatio, cost } = rationFigures(portions);
  const rough = distinct(portions.map(({ feed }) => (feed.isEnergyRough ? feedName(feed, format) : null)));
  const ofWeight =
    dryMatterKg && weightKg
      ? t('feeding.ofBodyWeight', { percent: format.number((100 * dryMatterKg) / weightKg, 1) })
      : null;
  return (
    <Column gap="xs">
      {dryMatterKg !== null && (
        <Fact
          label={t('feeding.dryMatter')}
          value={joinParts(format.amount(dryMatterKg, 'mass'), ofWeight)}
        />
      )}
      {mineralRatio !== null && (
        <Fact label={t('feeding.mineralRatio')} value={`${format.number(mineralRatio)} : 1`} />
      )}
      {cost !== null && <Fact label={t('feeding.cost')} value={format.number(cost)} />}
      {isGroup &&
        [...groupBy(portions, ({ feed }) => feed)].map(([feed, ofFeed]) => (
          <Fact
            key={feed.id}
            label={t('feeding.monthSupply', { feed: feedName(feed, format) })}
            value={format.amount(
              (sum(ofFeed.map(({ grams }) => grams)) * head * SUPPLY_DAYS) / 1000,
              'mass',
              1,
            )}
          />
        ))}
      <Txt variant="caption" colour="muted">
        {t(`feeding.system.${system ?? 'own'}`)}
      </Txt>
      {rough.length > 0 && (
        <Txt variant="caption" colour="muted">
          {t('feeding.roughEnergy', { feeds: rough.join(', ') })}
        </Txt>
      )}
    </Column>
  );
}
