import { FLARE_WINDOW_DAYS } from '@pfs/core/diary/history/new-foods';
import { loadFoodsBeforeReaction } from '../../data/trial/history';
import { useFormats } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { newFoodText } from '../../text/history';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';

/** For a symptom, or a meal with a reaction: most flares don't come on the day of the food behind them. */
export function FoodsBeforeReaction({ reaction }: { reaction: { petId: string; at: number } }) {
  const formats = useFormats();
  const query = useLiveQuery({
    key: ['foods-before-reaction', reaction.petId, reaction.at, formats.timeZone],
    load: ({ records }) => loadFoodsBeforeReaction(records, reaction, formats.timeZone),
  });
  return (
    <Section title={`New foods in the ${FLARE_WINDOW_DAYS} days before`}>
      <Loaded query={query}>
        {({ foods, journalIsNew }) => (
          <>
            <RowGroup>
              {foods.map((food, index) => (
                <ListRow key={index} title={food.name} detail={newFoodText(food, formats)} />
              ))}
              {foods.length === 0 && <ListRow title="None logged" />}
            </RowGroup>
            <Note>
              {journalIsNew && 'The journal began in these days, so every food counts as new. '}
              Signs can come days after a food. Being new doesn’t make a food the cause.
            </Note>
          </>
        )}
      </Loaded>
    </Section>
  );
}
