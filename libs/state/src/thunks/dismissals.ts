import { type Bill, type Day, type Outcome, planDismissal } from "@splitter/ledger";
import { selectHousehold } from "../selectors";
import type { Thunk } from "../store";
import type { UndoableOutcome } from "./writeBooks";
import { write } from "./write";

type Series = Pick<Bill, "householdId" | "categoryId">;

const setDismissal = (series: Series, through: Day | null | undefined): Thunk<Outcome> =>
    write(({ directory }) => planDismissal(series, through, directory));

/** Stops home asking for the series' bills up to the given day, or for good. */
export function dismissSeries(series: Series, through: Day | null): Thunk<UndoableOutcome> {
    return async (dispatch, getState) => {
        const before = selectHousehold(getState(), series.householdId)?.dismissals.find(
            ({ categoryId }) => categoryId === series.categoryId
        );
        return { ...(await dispatch(setDismissal(series, through))), undo: setDismissal(series, before?.through) };
    };
}
