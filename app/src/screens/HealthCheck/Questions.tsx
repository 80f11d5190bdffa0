import type { HealthQuestionId } from '@puncak/core';
import type { Dispatch, SetStateAction } from 'react';
import { Fragment, memo } from 'react';
import { ListCard } from '../../components/Card/ListCard';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { HealthDraft } from './healthDraft';
import { QuestionRow } from './QuestionRow';

const QUESTION_GROUPS: { title: string; questions: [HealthQuestionId, string][] }[] = [
    {
        title: 'In the past month',
        questions: [
            ['chestPain', 'Any chest pain?'],
            ['fainting', 'Have you fainted?'],
            ['breathlessAtRest', 'Short of breath while resting?'],
        ],
    },
    {
        title: 'This week',
        questions: [
            ['recentIllness', 'Have you been ill?'],
            ['adequateSleep', 'Sleeping enough?'],
            ['recentExercise', 'Have you exercised?'],
        ],
    },
];

interface QuestionsProps extends Pick<HealthDraft, 'answers' | 'hasCertificate'> {
    onChange: Dispatch<SetStateAction<HealthDraft>>;
}

export const Questions = memo(function Questions({
    answers,
    hasCertificate,
    onChange,
}: QuestionsProps) {
    function handleAnswer(questionId: HealthQuestionId, answer: boolean) {
        onChange((draft) => ({ ...draft, answers: { ...draft.answers, [questionId]: answer } }));
    }

    return (
        <>
            {QUESTION_GROUPS.map(({ title, questions }) => (
                <Fragment key={title}>
                    <SectionHeader title={title} variant="overline" />
                    <ListCard>
                        {questions.map(([questionId, question]) => (
                            <QuestionRow
                                key={questionId}
                                question={question}
                                answer={answers[questionId]}
                                onAnswer={(answer) => handleAnswer(questionId, answer)}
                            />
                        ))}
                    </ListCard>
                </Fragment>
            ))}
            <SectionHeader title="Certificate" variant="overline" />
            <ListCard>
                <QuestionRow
                    question="Do you have a health certificate?"
                    note="It is valid only if a doctor who knew your medical history issued it for this climb. Otherwise answer No."
                    answer={hasCertificate}
                    onAnswer={(answer) =>
                        onChange((draft) => ({ ...draft, hasCertificate: answer }))
                    }
                />
            </ListCard>
        </>
    );
});
