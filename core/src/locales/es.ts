import defaultReplies from './es/defaultReplies.json';
import notices from './es/notices.json';
import replyPage from './es/replyPage.json';

export default {defaultReplies, notices, replyPage};
