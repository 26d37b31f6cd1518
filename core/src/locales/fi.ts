import defaultReplies from './fi/defaultReplies.json';
import notices from './fi/notices.json';
import replyPage from './fi/replyPage.json';

export default {defaultReplies, notices, replyPage};
