import {
    type Allotment,
    creditFor,
    dayCount,
    daysLivedIn,
    findById,
    inRange,
    isNewcomer,
    overpaidRefusal,
    shareOf,
    WHOLE_PERCENT,
} from "@splitter/ledger";
import { DASH, describeStay, joinFacts } from "@splitter/locale";
import { memo, Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CheckRow } from "@/components/ui/CheckRow";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import type { BillForm } from "../useBillForm";
import type { BillSetting, SplitRowValues } from "../values";
import { ModeSwitch } from "./ModeSwitch";
import { SplitRow } from "./SplitRow";
import { SplitSummary } from "./SplitSummary";
import { SubMeterFields } from "./SubMeterFields";
import { useSplitPreview } from "./useSplitPreview";

export const SplitEditor = memo(function SplitEditor({
    billForm,
    setting,
}: {
    billForm: BillForm;
    setting: BillSetting;
}): ReactElement {
    const { edited, preceding, members } = setting;
    const locale = useLocale();
    const { t, money } = locale;
    const names = useNames();
    const { readers, change } = billForm;
    const live = useSplitPreview(billForm, edited);
    const {
        values: { splitMethod, byPercent, split, payerId, sparesCredit },
        period,
    } = live;
    const { shares = [], refusal } = live.preview ?? {};
    const overpaid = edited && shares.length > 0 ? overpaidRefusal(edited, shares, payerId) : null;
    const creditOn = (share: Allotment, spares: boolean): number =>
        creditFor(share, payerId, edited, spares ? [] : members);

    function creditNote({ memberId }: SplitRowValues): string | false {
        const share = shares.find((allotment) => allotment.memberId === memberId);
        const usedMinor = share ? creditOn(share, sparesCredit) : 0;
        return usedMinor > 0 && t("credit.from", { amount: money(usedMinor) });
    }

    function previewOf({ memberId, included }: SplitRowValues): string {
        const share = shares.find((allotment) => allotment.memberId === memberId);
        const now = included ? (share ? money(share.shareMinor) : DASH) : t("split.leftOut");
        const old = edited && shareOf(edited, memberId)?.shareMinor;
        return old === undefined || old === share?.shareMinor ? now : `${money(old)} → ${now}`;
    }

    /** Why a member has only part of the period, or is new to this bill. */
    function remarkOn({ memberId, included }: SplitRowValues): string | null {
        const member = findById(members, memberId);
        if (!member || !period) return null;
        const days = daysLivedIn(member, period);
        const matters = (day: string | null): string | null =>
            day && (days === 0 || inRange(day, { from: period.periodStart, to: period.periodEnd })) ? day : null;
        if (days < dayCount(period))
            return describeStay({ movedIn: matters(member.movedIn), movedOut: matters(member.movedOut) }, locale);
        return included && preceding && isNewcomer(member, preceding) ? t("split.newcomer") : null;
    }

    function withRestFor({ included, percent, fixed }: SplitRowValues): string | undefined {
        const [reader, text] = splitMethod === "percent" ? [readers.weight, percent] : [readers.share, fixed];
        const left =
            refusal?.code === "fixedTotal"
                ? refusal.leftMinor
                : refusal?.code === "percentTotal"
                  ? WHOLE_PERCENT - refusal.total
                  : 0;
        const part = (reader.read(text).value ?? 0) + left;
        return included && left !== 0 && part > 0 ? reader.write(part) : undefined;
    }

    return (
        <View style={styles.editor}>
            <ModeSwitch billForm={billForm} mode={splitMethod} />
            {split.map((row, index) => {
                const member = { billForm, index, name: names.member(row.memberId) };
                return (
                    <Fragment key={row.memberId}>
                        <SplitRow
                            {...member}
                            splitMethod={splitMethod}
                            byPercent={byPercent}
                            preview={previewOf(row)}
                            remark={joinFacts(remarkOn(row), creditNote(row))}
                            withRest={withRestFor(row)}
                        />
                        {splitMethod === "subMeters" && row.included && <SubMeterFields {...member} period={period} />}
                    </Fragment>
                );
            })}
            {splitMethod === "days" && (
                <CheckRow
                    label={t("working.timesPercent")}
                    checked={byPercent}
                    onChange={(checked) => change({ byPercent: checked })}
                />
            )}
            {splitMethod === "fixed" &&
                !edited &&
                period &&
                members.some((member) => daysLivedIn(member, period) % dayCount(period) > 0) && (
                    <Notice kind="caution" text={t("working.fixedIgnoresDays")} />
                )}
            {shares.some((share) => creditOn(share, false) > creditOn(share, true)) && (
                <CheckRow
                    label={t("credit.use")}
                    checked={!sparesCredit}
                    onChange={(checked) => change({ sparesCredit: !checked })}
                />
            )}
            <SplitSummary billForm={billForm} {...live} />
            {overpaid && <Notice kind="error" text={names.refusal(overpaid)} />}
        </View>
    );
});

const styles = StyleSheet.create({ editor: { gap: 2, marginBottom: 16 } });
