/** The languages that the system is set to, most wanted first. */
export interface Languages {
  tags(): readonly string[];
}
