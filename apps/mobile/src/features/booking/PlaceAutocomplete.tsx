import { foldText, placeSearchTextOf, type Place, type TypedBooking } from '@wayload/core';
import { clamp } from 'es-toolkit';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { ListGroup, space, useIsDesk, useReveal, type TextFieldProps } from '../../ui';
import { PlaceRow } from '../places/PlaceRow';
import { usePlaceSearch } from '../places/use-place-search';
import { BookingField } from './BookingField';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTIONS = 3;
const ARROW_KEY_OFFSETS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

interface PlaceAutocompleteProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  name: Path<TypedBooking>;
  /** The text to match against saved places. Blank hides the suggestions. */
  query: string;
  /** Enter takes the first suggestion without an arrow key. */
  autoHighlight?: boolean;
  onPick: (place: Place) => void;
}

/** A text field that suggests saved places. At a desk, the arrow keys and Enter pick one. */
export function PlaceAutocomplete({
  query,
  autoHighlight,
  onPick,
  ...fieldProps
}: PlaceAutocompleteProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const suggestions = useSuggestions(query.trim().length < MIN_QUERY_LENGTH ? '' : query);
  const minIndex = autoHighlight ? 0 : -1;
  const [highlight, setHighlight] = useState({ query, index: minIndex });
  const highlightedIndex = highlight.query === query ? highlight.index : minIndex;
  const highlightedPlace = isDesk ? suggestions[highlightedIndex] : undefined;
  const idPrefix = useId();

  // Without scrolling, the suggestions can open behind the footer or the keyboard. The scroll
  // is not animated, since a keystroke cancels a scroll in progress.
  const container = useRef<View>(null);
  const reveal = useReveal();
  const hasSuggestions = suggestions.length > 0;
  useEffect(() => {
    if (suggestions.length > 0) reveal(container.current, { animated: false });
  }, [suggestions.length, reveal]);

  function moveHighlight(event: TextInputKeyPressEvent): void {
    const offset = ARROW_KEY_OFFSETS[event.nativeEvent.key];
    if (!offset || !hasSuggestions) return;
    event.preventDefault();
    const index = clamp(highlightedIndex + offset, minIndex, suggestions.length - 1);
    setHighlight({ query, index });
  }

  return (
    <View ref={container} collapsable={false} style={styles.container}>
      <BookingField
        {...fieldProps}
        {...(highlightedPlace && { onSubmitEditing: () => onPick(highlightedPlace) })}
        onKeyPress={moveHighlight}
        aria-activedescendant={highlightedPlace && idPrefix + highlightedPlace.id}
      />
      {hasSuggestions && (
        <ListGroup>
          {suggestions.map((place) => (
            <PlaceRow
              key={place.id}
              id={idPrefix + place.id}
              place={place}
              note={place === highlightedPlace ? t('booking.pressEnter') : undefined}
              onPress={onPick}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

/** Search results lag behind `query`, so they are filtered again before Enter can pick one. */
function useSuggestions(query: string): Place[] {
  const { data: places = [] } = usePlaceSearch(query);
  if (!query) return [];
  const terms = foldText(query).split(' ');
  return places
    .filter((place) => terms.every((term) => placeSearchTextOf(place).includes(term)))
    .slice(0, MAX_SUGGESTIONS);
}

const styles = StyleSheet.create({ container: { gap: space.md } });
