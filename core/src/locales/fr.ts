import defaultReplies from './fr/defaultReplies.json';
import notices from './fr/notices.json';
import replyPage from './fr/replyPage.json';

export default {defaultReplies, notices, replyPage};
