/**
 * All that the first screen can do without. It is one chunk because Metro moves whatever two lazy
 * chunks share into the first load. A route's code still runs only when the route is opened.
 */
export { TimelinePane } from '@/components/timeline/timeline-pane';

export { BackgroundWork } from './background-work';

export function routeModule(file: string): unknown {
  return require.context('../../../app', true, /\.tsx$/)(file);
}
