export { RESET_CODE } from '../dev/fake-api/account-handlers';
export {
    buildSample,
    buildScan,
    buildScanner,
    buildUnfinishedScan,
    buildUser,
    TEST_EMAIL,
    TEST_PASSWORD,
} from '../dev/fake-api/factories';
