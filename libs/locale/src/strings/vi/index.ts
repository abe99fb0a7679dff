import attachments from "./attachments.json" with { type: "json" };
import backup from "./backup.json" with { type: "json" };
import bill from "./bill.json" with { type: "json" };
import billForm from "./billForm.json" with { type: "json" };
import changes from "./changes.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import history from "./history.json" with { type: "json" };
import home from "./home.json" with { type: "json" };
import households from "./households.json" with { type: "json" };
import importing from "./importing.json" with { type: "json" };
import payments from "./payments.json" with { type: "json" };
import refusals from "./refusals.json" with { type: "json" };
import reports from "./reports.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import trends from "./trends.json" with { type: "json" };
import typing from "./typing.json" with { type: "json" };
import working from "./working.json" with { type: "json" };

export const vi = {
    ...attachments,
    ...backup,
    ...bill,
    ...billForm,
    ...changes,
    ...common,
    ...history,
    ...home,
    ...households,
    ...importing,
    ...payments,
    ...refusals,
    ...reports,
    ...settings,
    ...trends,
    ...typing,
    ...working,
};
