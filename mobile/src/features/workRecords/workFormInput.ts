import { id } from '@hakobicho/domain/contract/fields';
import { workRecordInput } from '@hakobicho/domain/contract/monthEnd/workRecords';

/** The value of `assignmentId` until the user selects an assignment, or null for none. */
export const UNSELECTED_ASSIGNMENT = '';

/** Rejects `UNSELECTED_ASSIGNMENT`, because work without an assignment is neither billed nor paid. */
export const workFormInput = workRecordInput.extend({ assignmentId: id.nullable() });
