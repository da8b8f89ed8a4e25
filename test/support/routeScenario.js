import { randomUUID } from 'node:crypto';
import { buildExchange, buildLab, buildVitals, createEmailAddress } from './inputs';
import { buildUploadForm, createImage, uploadPhoto } from './photos';

export const MACHINE_SERIAL = 'APD-1001';
export const ARTICLE = { title: 'Exit site care', category: 'Safety', bodyHtml: '<p>Wash.</p>' };

async function addStaffMember(server, clinic) {
  const email = createEmailAddress();
  await clinic.staff.post('/clinic/staff', { displayName: 'Nurse Diaz', email });
  return server.signIn(email);
}

/** Creates one patient with one of every resource, and one caller of every kind. */
export async function createRouteScenario(server) {
  const clinic = await server.createClinic();
  const otherClinic = await server.createClinic();
  const { staff } = clinic;
  const patient = await server.createPatient(clinic);
  const otherPatient = await server.createPatient(clinic);
  const family = await server.createRelative(patient);
  const revokedFamily = await server.createRelative(patient);
  const removedStaff = await addStaffMember(server, clinic);

  const signInEmail = createEmailAddress();
  await server.anonymous.post('/auth/otp/request', { email: signInEmail });
  await staff.put(`/patients/${patient.id}/machine`, { machineSerial: MACHINE_SERIAL });
  const article = await staff.post('/articles', ARTICLE);
  await staff.put(`/articles/${article.id}/published`, { published: true });
  const careRecord = { patientId: patient.id, type: 'advice', body: 'Rest.' };

  return {
    callers: {
      nobody: server.anonymous,
      newUser: await server.signIn(),
      patient,
      otherPatient,
      family,
      otherFamily: await server.createRelative(otherPatient),
      revokedFamily,
      staff,
      removedStaff,
      otherStaff: otherClinic.staff,
      ingestKey: clinic.machine,
      otherIngestKey: otherClinic.machine,
    },
    ids: {
      patient: patient.id,
      vitals: (await patient.post('/vitals', buildVitals({ systolic: 180 }))).id,
      exchanges: (await patient.post('/exchanges', buildExchange())).id,
      labs: (await patient.post('/labs', buildLab())).id,
      alert: (await patient.listItems('/alerts'))[0].id,
      file: await uploadPhoto(patient),
      message: (await patient.post('/messages', { id: randomUUID(), text: 'Hello' })).id,
      careRecord: (await staff.post('/care-records', careRecord)).id,
      article: article.id,
      familyLink: family.linkId,
      colleague: (await addStaffMember(server, clinic)).id,
    },
    joinCode: clinic.joinCode,
    inviteCode: (await otherPatient.post('/family/invite')).inviteCode,
    pendingSignIn: { email: signInEmail, code: server.readSignInCode(signInEmail) },
    photoForm: buildUploadForm(await createImage().png().toBuffer()),

    /** Until this is called, `revokedFamily` and `removedStaff` still have access. */
    async removeAccess() {
      await patient.delete(`/family/links/${revokedFamily.linkId}`);
      await staff.delete(`/clinic/staff/${removedStaff.id}`);
    },
  };
}
