import defaultReplies from './da/defaultReplies.json';
import notices from './da/notices.json';
import replyPage from './da/replyPage.json';

export default {defaultReplies, notices, replyPage};
