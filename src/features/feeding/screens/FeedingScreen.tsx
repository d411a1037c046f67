import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Callout } from '@/components/common/Callout';
import { Blank, Loaded } from '@/components/common/States';
import { Heading } from '@/components/common/Txt';
import { ScrollPage } from '@/components/layout/Page';
import { isOutdated } from '@/domain/nutrition/targets';
import { joinParts } from '@/domain/text';
import { SubjectTitle } from '@/features/animals/components/SubjectTitle';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useFormat } from '@/i18n/locale';

import { EnergyHistory } from '../components/EnergyHistory';
import { MealCard } from '../components/MealCard';
import { NutrientTotals } from '../components/NutrientTotals';
import { RationFacts } from '../components/RationFacts';
import { feedName, servingText } from '../describe';
import { type Plan, usePlan } from '../queries';

export function FeedingScreen({ animalId, groupId }: ScreenProps<'Feeding'>) {
  const format = useFormat();
  const { t } = format;
  const navigation = useAppNavigation();
  const subject = animalId ? { animalId } : { groupId };
  const add = { label: t('feeding.addItem'), onPress: () => navigation.navigate('RationForm', subject) };

  function row(portion: Plan['portions'][number], head: number) {
    const { item, feed, grams } = portion;
    const fromGroup = animalId ? item.groupId : null;
    const daily = t('feeding.daily', { amount: format.amount(grams / 1000, 'mass') });
    return (
      <ListRow
        key={item.id}
        title={feedName(feed, format)}
        caption={joinParts(servingText(portion, format), fromGroup && t('feeding.fromGroup'))}
        value={head > 0 ? daily : null}
        onPress={() =>
          fromGroup
            ? navigation.push('Feeding', { groupId: fromGroup })
            : navigation.navigate('RationForm', { ...subject, itemId: item.id })
        }
      />
    );
  }

  return (
    <ScrollPage title={<SubjectTitle {...subject} section={t('feeding.title')} />}>
      <Loaded query={usePlan(subject)}>
        {(plan) =>
          plan.portions.length === 0 ? (
            <Blank
              icon="restaurant-outline"
              title={t('feeding.emptyTitle')}
              hint={t('feeding.emptyHint')}
              action={add}
            />
          ) : (
            <>
              <MealCard {...subject} />
              {isOutdated(plan.target, plan.weightKg) && (
                <Callout
                  tone="warning"
                  text={t('feeding.weightChanged')}
                  action={{
                    label: t('feeding.reviewTargets'),
                    onPress: () => navigation.navigate('TargetForm', subject),
                  }}
                />
              )}
              {plan.head === 0 ? (
                <Callout title={t('feeding.noAnimals')} text={t('feeding.noAnimalsHint')} />
              ) : (
                <Card
                  title={
                    animalId
                      ? t('feeding.totals')
                      : t('feeding.totalsPerHead', { head: format.number(plan.head) })
                  }
                >
                  <NutrientTotals plan={plan} />
                  <RationFacts plan={plan} isGroup={!animalId} />
                </Card>
              )}
              <Button
                look="outline"
                icon="flag-outline"
                label={t('feeding.setTargets')}
                onPress={() => navigation.navigate('TargetForm', subject)}
              />
              <Heading>{t('feeding.ration')}</Heading>
              {plan.portions.map((portion) => row(portion, plan.head))}
              {plan.head > 0 && plan.portions.some(({ item }) => !animalId || item.animalId) && (
                <Button
                  look="outline"
                  icon="options-outline"
                  label={t('feeding.balance.title')}
                  onPress={() => navigation.navigate('RationTrial', subject)}
                />
              )}
              <Button icon="add" {...add} />
              {animalId && plan.portions.every(({ item }) => item.animalId) && (
                <EnergyHistory animalId={animalId} system={plan.system} />
              )}
            </>
          )
        }
      </Loaded>
      <ListRow
        icon="list-outline"
        title={t('feeding.log.title')}
        onPress={() => navigation.navigate('FeedingLog', subject)}
      />
      <ListRow
        icon="library-outline"
        title={t('feeding.library')}
        onPress={() => navigation.navigate('FeedLibrary')}
      />
    </ScrollPage>
  );
}
