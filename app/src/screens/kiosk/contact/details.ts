import {MIN_GROUP_SIZE, visitorDetails} from '@reception/core/api/visits';

export const groupDetails = visitorDetails.extend({
  partySize: visitorDetails.shape.partySize.min(MIN_GROUP_SIZE),
});
