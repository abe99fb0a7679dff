import {
    accept,
    type CategoryInput,
    type HouseholdExtras,
    type HouseholdInput,
    type Member,
    type MemberInput,
    type Outcome,
    planCategory,
    planCategoryArchiving,
    planCategoryDeletion,
    planHousehold,
    planMember,
    planMemberArchiving,
    planMemberDeletion,
    planSettings,
    type Settings,
} from "@splitter/ledger";
import type { Repository } from "@splitter/storage";
import type { Thunk } from "../store";
import { write } from "./write";

export const saveHousehold = (id: string, terms: HouseholdInput, extras?: HouseholdExtras): Thunk<Outcome> =>
    write(({ directory, stamp }) => planHousehold(id, terms, directory, stamp, extras));

export const deleteHousehold = (id: string): Thunk<Outcome> => write(() => accept({ deleted: { households: [id] } }));

export const saveMember = (member: Pick<Member, "id" | "householdId">, terms: MemberInput): Thunk<Outcome> =>
    write(({ directory, stamp }) => planMember(member, terms, directory, stamp));

export const archiveMember = (id: string, archived: boolean): Thunk<Outcome> =>
    write(({ directory }) => planMemberArchiving(id, archived, directory));

export const saveCategory = (id: string, terms: CategoryInput): Thunk<Outcome> =>
    write(({ directory }) => planCategory(id, terms, directory));

export const archiveCategory = (id: string, archived: boolean): Thunk<Outcome> =>
    write(({ directory }) => planCategoryArchiving(id, archived, directory));

/** A member or a category. */
export type Deletable = { memberId: string } | { categoryId: string };

async function planDeletion(record: Deletable, repository: Repository): Promise<Outcome> {
    const { bills } = await repository.countBills(record);
    const log = await repository.readChanges({});
    return "memberId" in record
        ? planMemberDeletion(record.memberId, bills, await repository.readCredits({}), log)
        : planCategoryDeletion(record.categoryId, bills, await repository.readMeterReadings({}), log);
}

export const deleteRecord = (record: Deletable): Thunk<Outcome> =>
    write(({ repository }) => planDeletion(record, repository));

/** Says whether it could be deleted, and writes nothing. */
export const checkDeletion = (record: Deletable): Thunk<Outcome> =>
    write(async ({ repository }) => {
        const outcome = await planDeletion(record, repository);
        return outcome.ok ? accept({}) : outcome;
    });

export const changeSettings = (patch: Partial<Settings>): Thunk<Outcome> =>
    write(({ settings, stamp }) => planSettings(settings, patch, stamp.now));
