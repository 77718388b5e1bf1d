import { memo, type ReactNode } from 'react';
import { PLACE_CATEGORIES, type PlaceCategory } from '../../utils/content/placeSchema';
import { Chip, ChipScroller } from '../ui/Chip';
import { PLACE_CATEGORY_STYLES } from './placeCategories';

type CategoryChipsProps = { value: PlaceCategory | null; onChange: (category: PlaceCategory | null) => void };

export const CategoryChips = memo(function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  return (
    <ChipScroller>
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={PLACE_CATEGORY_STYLES[category].label}
          isSelected={value === category}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipScroller>
  );
});
