import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  ChipGroup,
  EmptyState,
  ResultList,
  SearchField,
  SectionHeader,
  useTabBarInset,
} from '../../components';
import {
  cleanName,
  STORAGE_LOCATION_LABELS,
  type CalendarDate,
  type PantryItem,
  type StorageLocation,
} from '../../domain';
import { ReminderOffer } from '../reminders';
import { LOCATION_ICONS, LOCATION_OPTIONS } from './locationOptions';
import { PantryItemRow } from './PantryItemRow';
import {
  groupByLocation,
  isLocationHeading,
  searchPantryItems,
  sortPantryItems,
  type PantryListEntry,
} from './pantrySections';
import { UseItUpCard } from './UseItUpCard';

const FILTER_OPTIONS = [
  { value: null, label: 'All' },
  ...LOCATION_OPTIONS.map(({ value, label }) => ({ value, label })),
];

const getEntryKey = (entry: PantryListEntry) => entry.id;
const getEntryType = (entry: PantryListEntry) => (isLocationHeading(entry) ? 'heading' : 'item');

interface PantryListProps {
  items: readonly PantryItem[];
  today: CalendarDate;
  hasItemsToUseSoon: boolean;
}

export const PantryList = memo(function PantryList({ items, today, hasItemsToUseSoon }: PantryListProps) {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const [searchText, setSearchText] = useState('');
  const query = cleanName(searchText);
  const [location, setLocation] = useState<StorageLocation | null>(null);
  const isFiltered = query !== '' || location !== null;

  const sortedItems = useMemo(() => sortPantryItems(items, today), [items, today]);
  const entries = useMemo(
    () => groupByLocation(searchPantryItems(sortedItems, query), location),
    [sortedItems, query, location],
  );

  const editItem = useCallback(
    (itemId: string) => navigation.navigate('PantryItem', { itemId }),
    [navigation],
  );
  const renderEntry = useCallback(
    ({ item: entry }: { item: PantryListEntry }) =>
      isLocationHeading(entry) ? (
        <SectionHeader
          title={STORAGE_LOCATION_LABELS[entry.location]}
          detail={entry.itemCount.toLocaleString('en-US')}
          className="px-5 pt-4"
        />
      ) : (
        <PantryItemRow item={entry} today={today} onEdit={editItem} />
      ),
    [today, editItem],
  );

  const header = (
    <>
      <View className="gap-2.5">
        <SearchField
          placeholder="Search your pantry"
          value={searchText}
          onChangeText={setSearchText}
          className="mx-5"
        />
        <ChipGroup
          label="Show"
          options={FILTER_OPTIONS}
          value={location}
          onChange={setLocation}
          isScrollable
        />
      </View>
      {/* Hidden instead of unmounted, so that clearing a search does not look for a recipe again. */}
      <View className={clsx(isFiltered && 'hidden')}>
        {hasItemsToUseSoon && <UseItUpCard items={items} today={today} />}
        <ReminderOffer />
      </View>
    </>
  );

  return (
    <ResultList
      resultsKey={JSON.stringify([query, location])}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoResults query={query} location={location} onShowAll={() => setLocation(null)} />}
      contentContainerStyle={{ paddingBottom: tabBarInset }}
    />
  );
});

interface NoResultsProps {
  query: string;
  location: StorageLocation | null;
  onShowAll: () => void;
}

function NoResults({ query, location, onShowAll }: NoResultsProps) {
  const navigation = useNavigation();
  const addAction = {
    label: 'Add item',
    icon: Plus,
    onPress: () => navigation.navigate('PantryItem', { name: query, location: location ?? undefined }),
  };

  if (query === '' && location) {
    return (
      <EmptyState
        icon={LOCATION_ICONS[location]}
        title={`Nothing in the ${location}`}
        message="What you keep there shows here."
        action={addAction}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={`No “${query}” ${location ? `in the ${location}` : 'at home'}`}
      message="Check the spelling, or add it now."
      action={addAction}
      secondaryAction={location ? { label: 'Search everywhere', onPress: onShowAll } : undefined}
    />
  );
}
