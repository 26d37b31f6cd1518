import defaultReplies from './sv/defaultReplies.json';
import notices from './sv/notices.json';
import replyPage from './sv/replyPage.json';

export default {defaultReplies, notices, replyPage};
