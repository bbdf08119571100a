import { withTypedTags } from '@pfs/core/pets/typed-tags';
import type { Species } from '@pfs/core/values/species';
import {
  COMMON_TAGS,
  completeTag,
  GROUP_TAGS,
  isKnownTag,
  nearestKnownTag,
} from '@pfs/core/vocabulary/sensitivity-tags';
import { isNotFood, limitsMeantBy } from '@pfs/core/vocabulary/tag-kinds';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/form/field';
import { FormText, useFormField } from '../../ui/form/form';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Note } from '../../ui/text';
import { typedTagSchema } from './pet-form-values';

const MAX_SUGGESTIONS = 5;

function suggestionsFor(typed: string): string[] {
  const asTyped = withTypedTags([], typed).join(', ');
  if (asTyped === '') return [];
  if (isNotFood(asTyped) || limitsMeantBy(asTyped)) return [asTyped];
  const known = [
    ...completeTag(asTyped).slice(0, MAX_SUGGESTIONS),
    nearestKnownTag(asTyped) ?? asTyped,
  ];
  return [...new Set([...known, asTyped])];
}

export function SensitivitiesField({
  species,
  onLimitMeant,
}: {
  species: Species;
  onLimitMeant: (tag: string) => void;
}) {
  const { value: tags, change: setTags, error } = useFormField<string[]>('sensitivities');
  const typed = useFormField<string>('typedTag');
  const [showsGroups, setShowsGroups] = useState(false);
  const offered = [...COMMON_TAGS[species], ...(showsGroups ? GROUP_TAGS : [])];
  const without = (tag: string) => tags.filter((other) => other !== tag);

  function add(text: string) {
    if (!typedTagSchema.safeParse(text).success) return typed.leave();
    setTags(withTypedTags(tags, text));
    typed.change('');
  }

  return (
    <Column>
      <Field label="Known sensitivities" error={error}>
        <Row wrap gap="sm" role="group" aria-label="Known sensitivities">
          {[...new Set([...offered, ...tags])].map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              selected={tags.includes(tag)}
              onPress={() => setTags(tags.includes(tag) ? without(tag) : [...tags, tag])}
            />
          ))}
          {!showsGroups && (
            <Chip icon={Plus} label="additives and groups" onPress={() => setShowsGroups(true)} />
          )}
        </Row>
      </Field>
      {tags.map((tag) => (
        <TagAdvice
          key={tag}
          tag={tag}
          onLimitMeant={() => onLimitMeant(tag)}
          onReplace={(known) => setTags(withTypedTags(without(tag), known))}
        />
      ))}
      <FormText
        name="typedTag"
        label="Another sensitivity"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => add(typed.value)}
      />
      {typed.value !== '' && (
        <Row wrap gap="sm">
          {suggestionsFor(typed.value).map((tag) => (
            <Chip
              key={tag}
              icon={Plus}
              label={tag}
              spokenLabel={`Add ${tag}`}
              onPress={() => add(tag)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

interface TagAdviceProps {
  tag: string;
  onReplace: (known: string) => void;
  onLimitMeant: () => void;
}

function TagAdvice({ tag, onReplace, onLimitMeant }: TagAdviceProps) {
  if (isNotFood(tag)) return <Note>“{tag}” isn’t a food, so it changes no verdict.</Note>;
  if (limitsMeantBy(tag)) {
    return (
      <Notice
        tone="warning"
        message={`An ingredient list can’t show whether a food suits “${tag}”. If your vet gave a figure to keep to, add that.`}
      >
        <Button label="Add it as a limit instead" variant="plain" onPress={onLimitMeant} />
      </Notice>
    );
  }
  if (isKnownTag(tag)) return null;

  const nearest = nearestKnownTag(tag);
  return (
    <Notice
      tone="warning"
      message={`“${tag}” isn’t a food that we know, so a label without that word gets Caution at best.`}
    >
      {nearest ? (
        <Button
          label={`Use “${nearest}” instead`}
          variant="plain"
          onPress={() => onReplace(nearest)}
        />
      ) : null}
    </Notice>
  );
}
