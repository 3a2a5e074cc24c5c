import { config } from 'zod';

// Before any schema is made: the web app's content policy forbids the code that zod would compile.
config({ jitless: true });
