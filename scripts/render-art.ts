/** `npm run art`: redraws the PNGs in assets/images and public. They are committed. */
import { renderIcons } from './art/icons';
import { renderWidgetPreviews } from './art/widget-previews';

void renderWidgetPreviews().then(renderIcons);
