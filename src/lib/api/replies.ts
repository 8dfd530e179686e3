/** What each call answers, `null` being no content. The server's handlers and the app both use it. */
import type { AccountReplies } from './account';
import type { CheerReplies } from './cheers';
import type { DealReplies } from './deals';
import type { FamilyReplies } from './family';
import type { ImageReplies } from './images';
import type { LetterReplies } from './letters';
import type { ModerationReplies } from './moderation';
import type { NoticeReplies } from './notices';
import type { PartnerReplies } from './partner';
import type { PointsReplies } from './points';
import type { PostReplies } from './posts';
import type { PushReplies } from './push';
import type { ScoreReplies } from './scores';
import type { ShopReplies } from './shop';
import type { SpaceReplies } from './spaces';
import type { WeatherReplies } from './weather';

export interface Replies
  extends
    AccountReplies,
    CheerReplies,
    DealReplies,
    FamilyReplies,
    ImageReplies,
    LetterReplies,
    ModerationReplies,
    NoticeReplies,
    PartnerReplies,
    PointsReplies,
    PostReplies,
    PushReplies,
    ScoreReplies,
    ShopReplies,
    SpaceReplies,
    WeatherReplies {
  'GET /health': { status: 'ok' };
}
