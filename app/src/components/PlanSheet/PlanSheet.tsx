import type { Mountain, Trip } from '@puncak/core';
import { formatDate, formatMeters, getEarliestOpenDate, validateTripDate } from '@puncak/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectMountainRoutes } from '../../store/routes.selectors';
import { Button } from '../Button/Button';
import { Sheet } from '../Modal/Sheet';
import { Text } from '../Text/Text';
import { DateCalendar } from './DateCalendar';
import { RouteOption } from './RouteOption';
import { useStyles } from './style';

export type Plan = Pick<Trip, 'routeId' | 'date'>;

interface PlanSheetProps {
    mountain: Mountain;
    /** The plan to edit. Without it, the sheet plans a new trip. */
    savedPlan?: Plan;
    isVisible: boolean;
    onSubmit: (plan: Plan) => void;
    onClose: () => void;
}

export function PlanSheet({ mountain, savedPlan, isVisible, onSubmit, onClose }: PlanSheetProps) {
    const styles = useStyles();
    const now = useNow();
    const routes = useAppSelector((state) => selectMountainRoutes(state, mountain.id));
    const [draft, setDraft] = useState<Partial<Plan>>({});

    const routeId = draft.routeId ?? savedPlan?.routeId ?? routes[0]?.id;
    const route = routes.find(({ id }) => id === routeId);
    const date = draft.date ?? savedPlan?.date;
    const dateError = date && date !== savedPlan?.date && validateTripDate(date, mountain.id, now);
    const plan = route && date && !dateError ? { routeId: route.id, date } : null;

    function getSubmitLabel(): string {
        if (!plan) {
            return route ? 'Pick a date' : 'Pick a route';
        }
        return savedPlan ? 'Save changes' : `Create trip for ${formatDate(plan.date, 'short')}`;
    }

    function handleClose() {
        onClose();
        setDraft({});
    }

    function handleSubmit() {
        // The sheet stays on screen while it closes; a second tap must not submit again.
        if (plan && isVisible) {
            handleClose();
            onSubmit(plan);
        }
    }

    return (
        <Sheet
            title={savedPlan ? 'Edit date and route' : 'Plan this climb'}
            subtitle={`${mountain.name} · ${formatMeters(mountain.elevationM)}`}
            isVisible={isVisible}
            onClose={handleClose}
            footer={
                <>
                    {dateError ? (
                        <Text role="alert" variant="secondary" color="danger">
                            {dateError}
                        </Text>
                    ) : null}
                    <Button label={getSubmitLabel()} disabled={!plan} onPress={handleSubmit} />
                </>
            }
        >
            <Text variant="overline" color="textSecondary">
                Route · one way, uphill
            </Text>
            <View role="radiogroup" aria-label="Route" style={styles.routes}>
                {routes.map((option) => (
                    <RouteOption
                        key={option.id}
                        route={option}
                        isSelected={option === route}
                        onPress={() => setDraft({ ...draft, routeId: option.id })}
                    />
                ))}
            </View>
            <DateCalendar
                selectedDate={date}
                minDate={getEarliestOpenDate(now, mountain.timeZone)}
                onSelect={(selectedDate) => setDraft({ ...draft, date: selectedDate })}
            />
        </Sheet>
    );
}
