import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SearchScreen } from '../../src/components/search/SearchScreen';

export default function SearchRoute(): ReactNode {
  const { query } = useLocalSearchParams();
  return <SearchScreen initialQuery={query?.toString()} />;
}
