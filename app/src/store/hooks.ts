import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch } from './createStore';
import type { RootState } from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Like `useAppSelector`, but a covered screen keeps its last value until it is focused again. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
    const navigation = useNavigation();
    useIsFocused();

    return useAppSelector(
        selector,
        (previous, next) => previous === next || !navigation.isFocused(),
    );
}
