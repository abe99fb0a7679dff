import { seededHistory } from "@splitter/ledger/testing";
import { act } from "@testing-library/react-native";
import { phone } from "./fakes/phone";
import { control, eventually, launch, tap } from "./keeper";

const history = seededHistory({ seed: 5, bills: 320, members: 2 });

test("a reminder opens an old bill before its history is read, and its neighbours follow", async () => {
    await launch(history);
    const driver = phone.drivers.at(-1);
    driver.fails = (sql) => sql.includes("lastDay <");
    const response = { notification: { request: { identifier: history.bills[40].id } } };
    act(() => phone.tapListeners.forEach((listener) => listener(response)));
    expect(await control("Previous bill")).toBeDisabled();

    await control("Try again");
    driver.fails = () => false;
    await tap("Try again");
    await eventually(async () => expect(await control("Previous bill")).toBeEnabled());
});
