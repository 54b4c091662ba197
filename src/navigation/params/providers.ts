export type ProviderParams = {
    ProviderApplication: undefined;
    ClinicApplication: undefined;
    DoctorApplication: undefined;
    DoctorProfileEditor: undefined;
    DoctorIdentityEditor: undefined;
    DoctorClinics: undefined;
};
