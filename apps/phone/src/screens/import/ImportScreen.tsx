import { type FileFault, IMPORT_LIMITS, lackOf, readSheets, shapeOf, type Sheet } from "@splitter/importer";
import { selectHousehold, selectMembersOf } from "@splitter/state";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { NotFound, WithHistory } from "@/components/bills/Loading";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout, ScrollPage } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { useQuestions } from "@/components/ui/Questions";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { pickFile } from "@/device/files";
import { newId } from "@/device/identity";
import { sizeUpTo } from "@/device/pickedFile";
import { nextPaint } from "@/device/nextPaint";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import type { ScreenProps } from "@/navigation/routes";
import { NoMembers } from "@/screens/household/NoMembers";
import { ImportPreview } from "./ImportPreview";

interface Opened {
    /** Starts the preview afresh. */
    importId: string;
    fileName: string;
    sheets: Sheet[];
    sheet: Sheet;
}

export function ImportScreen({ route }: ScreenProps<"Import">): ReactElement {
    const { t } = useLocale();
    const { ask } = useQuestions();
    const { householdId } = route.params;
    const household = useLedger((state) => selectHousehold(state, householdId));
    const hasMembers = useLedger((state) => selectMembersOf(state, householdId).length > 0);
    const [opened, setOpened] = useState<Opened>();
    const [fault, setFault] = useState<FileFault | { code: "unreadable" }>();
    const [busy, setBusy] = useState(false);
    if (!household) return <NotFound />;

    async function choose(): Promise<void> {
        setFault(undefined);
        await pickFile(async (file) => {
            const fileName = file.name;
            if ((await sizeUpTo(file, IMPORT_LIMITS.bytes)) > IMPORT_LIMITS.bytes)
                return setFault({ code: "tooLarge" });
            setBusy(true);
            await nextPaint();
            const reading = await readSheets(await file.bytes());
            if (!reading.ok) return setFault(reading.fault);
            const { sheets } = reading;
            const sheet = (sheets.length > 1 && sheets.find((each) => !lackOf(shapeOf(each, fileName)))) || sheets[0]!;
            return setOpened({ importId: newId(), fileName, sheets, sheet });
        }).catch(() => setFault({ code: "unreadable" }));
        setBusy(false);
    }

    async function chooseSheet(file: Opened): Promise<void> {
        const answers = file.sheets.map(({ name }, value) => ({ value, label: name }));
        const answer = await ask({
            title: t("import.sheet"),
            answers,
            form: { chosen: file.sheets.indexOf(file.sheet) },
        });
        if (answer) setOpened({ ...file, importId: newId(), sheet: file.sheets[answer.value]! });
    }

    const refusal = fault && (
        <View style={layout.block}>
            <Notice
                kind="error"
                text={t("import.refused")}
                cause={t(`import.faults.${fault.code}`, { ...IMPORT_LIMITS, ...fault })}
            />
        </View>
    );
    return (
        <Screen title={t("import.title")} subtitle={household.name}>
            <WithHistory householdId={householdId}>
                {opened ? (
                    <ImportPreview key={opened.importId} householdId={householdId} {...opened}>
                        <Row
                            title={opened.fileName}
                            actions={<Button label={t("import.another")} busy={busy} onPress={choose} />}
                        />
                        {refusal}
                        {opened.sheets.length > 1 && (
                            <Row
                                title={t("import.sheetOf", { name: opened.sheet.name })}
                                detail={t("import.sheets", { count: opened.sheets.length })}
                                onPress={() => chooseSheet(opened)}
                            />
                        )}
                    </ImportPreview>
                ) : (
                    <ScrollPage>
                        {refusal}
                        {hasMembers ? (
                            <EmptyState
                                icon="file-table-outline"
                                title={t("import.intro")}
                                text={t("import.introText")}
                            >
                                <Button look="filled" label={t("import.choose")} busy={busy} onPress={choose} />
                            </EmptyState>
                        ) : (
                            <NoMembers householdId={householdId} />
                        )}
                    </ScrollPage>
                )}
            </WithHistory>
        </Screen>
    );
}
