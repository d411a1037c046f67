import { SummaryCard } from '@/components/common/Card';
import { type Subject, useAppNavigation } from '@/hooks/routing';
import { useFormat } from '@/i18n/locale';

import { feedName, servingText } from '../describe';
import { useLastFed } from '../meals';
import { usePlan } from '../queries';

export function FeedingCard(subject: Subject) {
  const format = useFormat();
  const navigation = useAppNavigation();
  const plan = usePlan(subject).data;
  const meal = useLastFed(subject).data;
  const lastFed = meal ? [{ label: format.t('feeding.log.lastFed'), value: format.dateTime(meal.date) }] : [];
  return (
    <SummaryCard
      icon="restaurant-outline"
      title={format.t('feeding.title')}
      facts={
        plan
          ? [
              ...lastFed,
              ...plan.portions.slice(0, 4).map((portion) => ({
                label: feedName(portion.feed, format),
                value: servingText(portion, format),
              })),
            ]
          : undefined
      }
      emptyText={format.t('feeding.emptyTitle')}
      onPress={() => navigation.navigate('Feeding', subject)}
    />
  );
}
