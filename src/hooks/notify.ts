/** Short messages that pass over any screen. One with an action stays while later ones come. */
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Message {
  id: number;
  text: string;
  error: boolean;
  action?: ToastAction;
  until: number;
}

const MOST_AT_ONCE = 4;
let shown: Message[] = [];
let lastId = 0;
let onAdded: (() => void) | undefined;

function show(messages: Message[]): void {
  shown = messages.filter(({ until }) => until > Date.now()).slice(-MOST_AT_ONCE);
  if (shown.length === 0) return Toast.hide();
  Toast.show({
    props: { messages: shown },
    visibilityTime: Math.max(...shown.map(({ until }) => until)) - Date.now(),
    onHide: () => void (shown = []),
  });
}

function add(text: string, error: boolean, action?: ToastAction): void {
  const until = Date.now() + (error || action ? 8000 : 3000);
  show([...shown.filter((each) => each.action), { id: ++lastId, text, error, action, until }]);
  onAdded?.();
}

/** For whoever draws the messages: tells it of each, and gives the way to stop. */
export function watchMessages(listener: () => void): () => void {
  onAdded = listener;
  return () => {
    onAdded = undefined;
    shown = [];
  };
}

export const showWaiting = (): void => show(shown);

export const notify = (text: string, action?: ToastAction): void => add(text, false, action);
export const notifyError = (text: string, action?: ToastAction): void => add(text, true, action);

/** Takes one message off the screen, or all of them. */
export const dismiss = (message?: Message): void =>
  show(shown.filter((each) => message && each !== message));
