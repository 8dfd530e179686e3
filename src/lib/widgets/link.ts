/** The address that a tapped widget opens: Home, with the widget's soldier on it. */
const HOME = 'majung:///';
const WITH_SOLDIER = `${HOME}?soldier=`;

export function widgetLink(soldierId?: string): string {
  return soldierId ? WITH_SOLDIER + encodeURIComponent(soldierId) : HOME;
}
