import { MemberEditorScreen } from './MemberEditorScreen';
import { TeamScreen } from './TeamScreen';

export const screens = { Team: TeamScreen, MemberEditor: MemberEditorScreen };
