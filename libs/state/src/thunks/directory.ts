import {
    accept,
    type CategoryInput,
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
import type { Thunk } from "../store";
import { write } from "./write";

export const saveHousehold = (id: string, terms: HouseholdInput): Thunk<Outcome> =>
    write(({ directory, stamp }) => planHousehold(id, terms, directory, stamp));

export const deleteHousehold = (id: string): Thunk<Outcome> => write(() => accept({ deleted: { households: [id] } }));

export const saveMember = (member: Pick<Member, "id" | "householdId">, terms: MemberInput): Thunk<Outcome> =>
    write(({ directory, stamp }) => planMember(member, terms, directory, stamp));

export const archiveMember = (id: string, archived: boolean): Thunk<Outcome> =>
    write(({ directory }) => planMemberArchiving(id, archived, directory));

export const deleteMember = (id: string): Thunk<Outcome> =>
    write(async ({ repository }) => planMemberDeletion(id, (await repository.countBills({ memberId: id })).bills));

export const saveCategory = (id: string, terms: CategoryInput): Thunk<Outcome> =>
    write(({ directory }) => planCategory(id, terms, directory));

export const archiveCategory = (id: string, archived: boolean): Thunk<Outcome> =>
    write(({ directory }) => planCategoryArchiving(id, archived, directory));

export const deleteCategory = (id: string): Thunk<Outcome> =>
    write(async ({ repository }) => planCategoryDeletion(id, (await repository.countBills({ categoryId: id })).bills));

export const changeSettings = (patch: Partial<Settings>): Thunk<Outcome> =>
    write(({ settings }) => planSettings(settings, patch));
