import { createContext, type PropsWithChildren, type ReactElement, use, useMemo, useState } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "./Button";
import { CheckRow } from "./CheckRow";
import type { Option } from "./Segments";
import { Text } from "./Text";
import { useLocale } from "@/hooks/locale";
import { Dialog } from "./Dialog";

export interface Answer<Value> extends Option<Value> {
    detail?: string;
    danger?: boolean;
}

interface Question<Value> {
    title: string;
    text?: string;
    answers: readonly Answer<Value>[];
    /** Buttons, a list of things to do, or a list with the present choice marked. */
    form?: "buttons" | "menu" | { chosen: Value };
    cancelLabel?: string;
}

interface Questions {
    /** Resolves to nothing if the keeper cancels. */
    ask<Value>(question: Question<Value>): Promise<Answer<Value> | undefined>;
    /** One sentence, and one button that does something hard to take back. */
    confirm(title: string, label: string, cancelLabel?: string): Promise<boolean>;
    /** Cancels the open question, if there is one. */
    cancel(): void;
}

type Pending = Question<unknown> & { resolve: (answer?: Answer<unknown>) => void };

const QuestionsContext = createContext<Questions | null>(null);

export const useQuestions = (): Questions => use(QuestionsContext)!;

function QuestionDialog({ title, text, answers, form = "buttons", cancelLabel, resolve }: Pending): ReactElement {
    const { t } = useLocale();
    const buttons = answers.map((answer) => (
        <Button
            key={answer.label}
            label={answer.label}
            look={answer.danger ? "danger" : "text"}
            onPress={() => resolve(answer)}
        />
    ));
    const actions = (
        <>
            <Button label={cancelLabel ?? t("common.cancel")} onPress={resolve} />
            {form === "buttons" && buttons}
        </>
    );
    return (
        <Dialog title={title} onDismiss={() => resolve()} actions={actions}>
            {text ? <Text tone="muted">{text}</Text> : null}
            {form === "menu" && <View style={{ alignItems: "flex-start", marginLeft: -12 }}>{buttons}</View>}
            {typeof form === "object" && (
                <View role="radiogroup" aria-label={title}>
                    {answers.map((answer) => (
                        <CheckRow
                            key={JSON.stringify(answer.value) ?? ""}
                            role="radio"
                            label={answer.label}
                            checked={answer.value === form.chosen}
                            onChange={() => resolve(answer)}
                        >
                            {answer.detail ? (
                                <Text variant="detail" tone="muted">
                                    {answer.detail}
                                </Text>
                            ) : null}
                        </CheckRow>
                    ))}
                </View>
            )}
        </Dialog>
    );
}

export function QuestionsProvider({ children }: PropsWithChildren): ReactElement {
    const [pending, setPending] = useState<Pending | null>(null);
    const questions = useMemo<Questions>(() => {
        let open: Pending | null = null;
        const ask: Questions["ask"] = (question) =>
            new Promise((settle) => {
                Keyboard.dismiss();
                // A double tap asks twice. The first asker is told "cancelled", so that only one goes on.
                open?.resolve();
                const resolve: Pending["resolve"] = (answer) => {
                    setPending((open = null));
                    settle(answer as never);
                };
                setPending((open = { ...question, resolve }));
            });
        return {
            ask,
            cancel: () => open?.resolve(),
            confirm: async (title, label, cancelLabel) =>
                Boolean(await ask({ title, cancelLabel, answers: [{ value: true, label, danger: true }] })),
        };
    }, []);
    return (
        <QuestionsContext value={questions}>
            {children}
            {pending && <QuestionDialog {...pending} />}
        </QuestionsContext>
    );
}
