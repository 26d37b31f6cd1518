import {config} from 'zod';

// zod tries `new Function` as its schemas are made, which the page's security policy reports.
config({jitless: true});
