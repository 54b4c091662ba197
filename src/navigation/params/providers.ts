export type ProviderParams = {
    ProviderApplication: undefined;
    DoctorProfileEditor: undefined;
    DoctorClinics: undefined;
};
