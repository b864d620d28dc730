import type { PageHeader } from '../components/SetupPage';
import type { SetupFlow, SetupState } from '../types/setup';

export type SetupScreenProps = { flow: SetupFlow; state: SetupState; header?: PageHeader };
