import { z } from 'zod';
import { PERMISSIONS } from '../permissions';
import { emailField, oneLine, orBlank, requiredLine } from './fields';
import { organisationFields, organisationReply } from './organisation';
import { idValue } from './replies';
import { route } from './route';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

const anyPassword = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
export const passwordField = anyPassword.min(1, 'Enter your password');
export const newPasswordField = anyPassword.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);
export const secretField = z.string().min(1).max(512);

export const deviceField = z.object({ fingerprint: secretField, label: requiredLine('Name the device') });

export const userReply = z.object({
  id: idValue,
  orgId: idValue,
  authId: z.string(),
  email: z.string(),
  name: z.string(),
  roleId: idValue,
  active: z.boolean(),
  biometricEnabled: z.boolean(),
});

export const signedInUserReply = userReply.extend({ permissions: z.array(z.enum(PERMISSIONS)) });
export type SignedInUser = z.infer<typeof signedInUserReply>;

export const identityReply = z.object({
  user: signedInUserReply,
  organisation: organisationReply,
  deviceId: idValue,
});
export type Identity = z.infer<typeof identityReply>;

export const sessionReply = identityReply.extend({ token: z.string(), refreshToken: z.string() });
export type Session = z.infer<typeof sessionReply>;

export const deviceStateReply = z.object({
  id: idValue,
  status: z.enum(['pending', 'approved', 'rejected', 'expired']),
});

export const sessionRoutes = {
  createOrganisation: route({
    method: 'POST',
    path: '/organisations',
    summary: 'Create an organisation with its first admin',
    access: 'public',
    body: organisationFields.pick({ name: true, timeZone: true }).extend({
      admin: z.object({
        name: requiredLine('Enter your name'),
        email: emailField,
        password: newPasswordField,
      }),
      device: deviceField,
      setupToken: secretField.nullish(),
    }),
    replies: { 201: sessionReply },
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in. A device that awaits approval gets 202',
    access: 'public',
    body: z.object({
      email: emailField,
      password: passwordField,
      device: deviceField,
      location: orBlank(oneLine()).optional(),
    }),
    replies: { 200: sessionReply, 202: z.object({ device: deviceStateReply }) },
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get a new token. Safe to repeat',
    access: 'public',
    body: z.object({ refreshToken: secretField }),
    replies: { 200: sessionReply },
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Sign this device out',
    access: 'user',
  }),
  identity: route({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user, their permissions and their organisation',
    access: 'user',
    replies: { 200: identityReply },
  }),
};
