import defaultReplies from './de/defaultReplies.json';
import notices from './de/notices.json';
import replyPage from './de/replyPage.json';

export default {defaultReplies, notices, replyPage};
