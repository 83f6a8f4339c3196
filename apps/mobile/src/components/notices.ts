import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type Notice = Readonly<{
  message: string;
  failed?: boolean;
  action?: Readonly<{ label: string; onPress: () => unknown }>;
}>;

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 7000;

let showing:
  { notice: { -readonly [Key in keyof Notice]: Notice[Key] }; until: number } | undefined;

/** Toast keeps hold of old props, and an Undo holds all that its screen showed. */
function letGo() {
  delete showing?.notice.action;
  showing = undefined;
}

function present({ ...notice }: Notice, visibilityTime: number) {
  letGo();
  showing = { notice, until: Date.now() + visibilityTime };
  Toast.show({ props: notice, visibilityTime, onHide: letGo });
}

function show(notice: Notice) {
  present(notice, notice.failed || notice.action ? READ_AND_ACT_MS : GLANCE_MS);
  AccessibilityInfo.announceForAccessibility(notice.message);
}

type Options = Readonly<{ undo?: () => unknown; action?: Notice['action'] }>;

export function notify(message: string, { undo, action }: Options = {}) {
  show({ message, action: undo ? { label: 'Undo', onPress: undo } : action });
}

export function messageOf(problem: unknown): string {
  return problem instanceof Error ? problem.message : String(problem);
}

/** Takes a sentence, or an error whose message is one. */
export function notifyError(problem: unknown) {
  show({ message: messageOf(problem), failed: true });
}

/** For when what it says, or offers to undo, has been overtaken. */
export function dismissNotice() {
  if (showing) Toast.hide();
}

/** A notice raised inside a sheet would otherwise vanish with the sheet. */
export function handNoticeOn() {
  if (showing && showing.until > Date.now()) present(showing.notice, showing.until - Date.now());
}
