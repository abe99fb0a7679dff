import {
    creditorsOf,
    creditWith,
    leftAfterSetOff,
    type Member,
    openSharesOf,
    owedBetween,
    owedInReturn,
    totalDue,
    transferAmountField,
    usualBelow,
    type Books,
} from "@splitter/ledger";
import { describeSetOff, joinFacts, moneyReader } from "@splitter/locale";
import {
    applyCredit,
    selectSeriesTails,
    settle,
    readOpenBooks,
    type LedgerState,
    selectCredits,
    selectHistoryIsRead,
    selectUnpaidBills,
} from "@splitter/state";
import { useStore } from "react-redux";
import { Sheet } from "@/components/ui/Sheet";
import { Reading } from "@/components/bills/Loading";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { FormNotice } from "@/components/form/FormNotice";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { newId } from "@/device/identity";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { useStatementSharing } from "@/hooks/useStatementSharing";
import { useWrite } from "@/hooks/useWrite";
import { CreditorChips } from "./CreditorChips";
import { PayBackSheet } from "./PayBackSheet";
import { PaymentForm } from "./PaymentForm";
import { TransferSpread } from "./TransferSpread";

interface Props {
    member: Member;
    /** Whom they pay, if that has already been chosen. */
    creditorId?: string | null;
    onClose: () => void;
}

function TransferForm({
    member,
    onClose,
    books: { bills: unpaid, credits },
    ...props
}: Props & { books: Books }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const names = useNames();
    const sharing = useStatementSharing();
    const { run } = useWrite();
    const { id: memberId, householdId, name } = member;
    const [transferId] = useState(newId);
    const [chosenId, setChosenId] = useState(props.creditorId);
    const [paysBack, setPaysBack] = useState(false);

    const recent = useLedger(selectSeriesTails).bills;
    const amountReader = useMemo(() => moneyReader(locale, transferAmountField), [locale]);

    const creditors = creditorsOf(
        member,
        openSharesOf(unpaid, memberId).map(({ bill }) => bill),
        recent
    );
    const creditorId = chosenId === undefined ? (creditors[0] ?? null) : chosenId;
    const identity = { transferId, householdId, memberId, creditorId };
    const [owed, inReturn] = [owedBetween(unpaid, identity), owedInReturn(unpaid, identity)];
    const owedMinor = totalDue(owed);
    const setOffMinor = Math.min(owedMinor, totalDue(inReturn));
    const dueMinor = owedMinor - setOffMinor;
    const creditMinor = creditWith(member, creditorId);
    const creditor = names.member(creditorId ?? "");
    if (paysBack) return <PayBackSheet identity={identity} creditMinor={creditMinor} onClose={onClose} />;

    function renderAmountNotice(amountMinor: number): ReactElement {
        const usual = usualBelow(amountMinor, memberId, { dueMinor, recent, credits });
        return (
            <>
                {amountMinor > dueMinor && (
                    <Text
                        variant="label"
                        tone="paid"
                        style={{ marginBottom: 12 }}
                    >{`${t("credit.keptAmount", { amount: money(amountMinor - dueMinor) })}. ${t("credit.keptHint")}`}</Text>
                )}
                {usual !== null && <FormNotice text={t("transfer.unusual", { amount: money(usual) })} />}
            </>
        );
    }
    function spendCredit(): void {
        onClose();
        void run(applyCredit(identity), t("credit.used"));
    }

    return (
        <PaymentForm
            title={t("payment.title", { name })}
            standing={joinFacts(
                creditorId && t("transfer.to", { name: creditor }),
                owedMinor === 0
                    ? t("member.settled")
                    : t("transfer.owes", { amount: money(dueMinor), bills: t("common.bills", { count: owed.length }) }),
                describeSetOff({ owedMinor, setOffMinor }, creditor, locale),
                creditMinor > 0 && t("credit.has", { amount: money(creditMinor) })
            )}
            header={
                creditors.length > 1 && (
                    <CreditorChips creditors={creditors} chosenId={creditorId} onChoose={setChosenId} />
                )
            }
            initial={{ amountMinor: dueMinor, paidOn: today, note: null }}
            showsZero={setOffMinor > 0}
            amountReader={amountReader}
            amountNotice={renderAmountNotice}
            write={(input) => settle(identity, input)}
            doneText={({ amountMinor }) =>
                amountMinor > 0 ? t("payment.made", { name, amount: money(amountMinor) }) : t("source.setOff")
            }
            onClose={onClose}
        >
            {(amountMinor, leave) => (
                <>
                    <View style={[layout.wrap, { gap: 0, paddingLeft: 4 }]}>
                        {dueMinor > 0 && (
                            <Button
                                icon="file-send-outline"
                                label={t("request.send")}
                                busy={sharing.busy}
                                onPress={() => sharing.send(member)}
                            />
                        )}
                        {creditMinor > 0 && owedMinor > 0 && (
                            <Button label={t("credit.use")} onPress={() => leave(spendCredit)} />
                        )}
                        {creditMinor > 0 && (
                            <Button label={t("credit.payBack")} onPress={() => leave(() => setPaysBack(true))} />
                        )}
                    </View>
                    {dueMinor > 0 && (
                        <TransferSpread
                            title={t("transfer.spread")}
                            amountMinor={amountMinor ?? 0}
                            open={leftAfterSetOff(owed, setOffMinor)}
                        />
                    )}
                    {setOffMinor > 0 && (
                        <TransferSpread
                            title={t("payer.setOffBills", { name: creditor })}
                            amountMinor={setOffMinor}
                            open={inReturn}
                        />
                    )}
                </>
            )}
        </PaymentForm>
    );
}

/** One transfer of any amount, spread over what a member owes one creditor. */
export function SettleSheet(props: Props): ReactElement {
    const { householdId } = props.member;
    const { t } = useLocale();
    const store = useStore<LedgerState>();
    const [books, setBooks] = useState<Books | undefined>(() => {
        const state = store.getState();
        if (!selectHistoryIsRead(state, householdId)) return undefined;
        return { bills: selectUnpaidBills(state, householdId), credits: selectCredits(state, householdId) };
    });
    const read = useMemo(() => readOpenBooks(householdId), [householdId]);
    if (books) return <TransferForm {...props} books={books} />;
    return (
        <Sheet title={t("transfer.settle")} onDismiss={props.onClose} actions={null}>
            <Reading read={read} onDone={setBooks} />
        </Sheet>
    );
}
