import type { PlanProblem } from '@puncak/core';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { SEVERITY_TONES, WARNING_ICONS } from '../../components/WarningRow/warningStyles';
import type { ScheduleEditorProps } from './types';

interface ProblemNoticeProps extends Pick<ScheduleEditorProps, 'onChange'> {
    problem: PlanProblem;
}

export function ProblemNotice({ problem, onChange }: ProblemNoticeProps) {
    const { kind, severity, title, detail, fix } = problem;

    return (
        <Notice
            icon={WARNING_ICONS[kind]}
            tone={SEVERITY_TONES[severity]}
            title={title}
            message={detail}
        >
            {fix && (
                <Button label={fix.label} variant="text" onPress={() => onChange(fix.schedule)} />
            )}
        </Notice>
    );
}
