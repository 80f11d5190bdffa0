import { Checkbox } from '../../components/Checkbox/Checkbox';
import { ListRow } from '../../components/ListRow/ListRow';
import { TouchableRow } from '../../components/Touchable/TouchableRow';

interface CheckboxRowProps {
    title: string;
    subtitle: string;
    isChecked: boolean;
    onPress: () => void;
}

export function CheckboxRow({ title, subtitle, isChecked, onPress }: CheckboxRowProps) {
    return (
        <TouchableRow
            role="checkbox"
            aria-label={`${title}, ${subtitle}`}
            aria-checked={isChecked}
            onPress={onPress}
        >
            <ListRow
                title={title}
                subtitle={subtitle}
                trailing={<Checkbox isChecked={isChecked} />}
            />
        </TouchableRow>
    );
}
