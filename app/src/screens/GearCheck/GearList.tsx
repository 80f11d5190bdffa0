import type { CustomGearItem, GearItem } from '@puncak/core';
import { gearItems } from '@puncak/core';
import { ListCard } from '../../components/Card/ListCard';
import { GearImage } from '../../components/ContentImage/GearImage';
import { IconButton } from '../../components/IconButton/IconButton';
import { IconTile } from '../../components/IconTile/IconTile';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useNeededGear } from '../../hooks/useNeededGear';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTrip } from '../../store/trips/trips.selectors';
import { customItemDeleted } from '../../store/trips/trips.slice';
import { AddItemButton } from './AddItemButton';
import { GearRow } from './GearRow';
import { IMAGE_SIZE, styles } from './style';

const NO_ITEMS: CustomGearItem[] = [];

export function GearList({ tripId }: { tripId: string }) {
    const dispatch = useAppDispatch();
    const openContent = useOpenContent();
    const neededReasons = useNeededGear(tripId);
    const customItems = useAppSelector(
        (state) => selectTrip(state, tripId)?.gear.customItems ?? NO_ITEMS,
    );

    function renderCustomRow(item: CustomGearItem) {
        return (
            <GearRow
                key={item.id}
                tripId={tripId}
                item={item}
                summary="Your own item"
                image={<IconTile icon="tag-outline" tone="neutral" size={IMAGE_SIZE} />}
                action={
                    <IconButton
                        icon="trash-can-outline"
                        label={`Delete ${item.name}`}
                        variant="plain"
                        onPress={() => dispatch(customItemDeleted({ tripId, itemId: item.id }))}
                    />
                }
            />
        );
    }

    function renderCatalogueRow(item: GearItem) {
        return (
            <GearRow
                key={item.id}
                tripId={tripId}
                item={item}
                summary={item.summary}
                neededReason={neededReasons[item.id]}
                image={<GearImage item={item} style={styles.image} />}
                action={
                    <IconButton
                        icon="information-outline"
                        label={`About ${item.name}`}
                        variant="plain"
                        onPress={() => openContent({ type: 'gear', id: item.id })}
                    />
                }
            />
        );
    }

    function renderGroup(isEssential: boolean) {
        const isInGroup = (item: { essential: boolean }) => item.essential === isEssential;
        return (
            <ListCard>
                {customItems.filter(isInGroup).map(renderCustomRow)}
                {gearItems.filter(isInGroup).map(renderCatalogueRow)}
            </ListCard>
        );
    }

    return (
        <>
            <SectionHeader
                title="Essential"
                variant="overline"
                trailing={<AddItemButton tripId={tripId} customItems={customItems} />}
            />
            {renderGroup(true)}
            <SectionHeader title="Optional" variant="overline" />
            {renderGroup(false)}
        </>
    );
}
