import defaultReplies from './nb/defaultReplies.json';
import notices from './nb/notices.json';
import replyPage from './nb/replyPage.json';

export default {defaultReplies, notices, replyPage};
