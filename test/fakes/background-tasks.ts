/** `run` plays the system's part. */
export function fakeBackgroundTasks() {
  const jobs = new Map();
  return { repeat: (name, job) => void jobs.set(name, job), run: (name) => jobs.get(name)() };
}
