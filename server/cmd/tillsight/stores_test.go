package main

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const storesCSV = `code,name,timezone
0042,Elm Street,America/Chicago
101,"Main St, North",america/new york
,Cañon City,America/Denver
`

var expectedStoreRows = []string{"101|Main St, North|America/New_York", "0042|Elm Street|America/Chicago", "|Cañon City|America/Denver"}

func startCLIWithStores(t *testing.T) testCLI {
	t.Helper()
	cli := startCLI(t)
	require.NoError(t, cli.importCSV(t, "stores", storesCSV).err)
	return cli
}

func (c testCLI) importCSV(t *testing.T, resource, content string, flags ...string) commandResult {
	t.Helper()
	return c.run(t, append([]string{resource, "import", writeFile(t, content), "--org", c.orgID}, flags...)...)
}

func (c testCLI) createStore(t *testing.T, flags ...string) commandResult {
	t.Helper()
	return c.run(t, append([]string{"stores", "create", "--org", c.orgID, "--name", "Harbor", "--timezone", "UTC"}, flags...)...)
}

func TestCreateStorePrintsOnlyItsID(t *testing.T) {
	t.Parallel()
	cli := startCLI(t)

	storeID := cli.createStore(t).stdout

	require.NoError(t, uuid.Validate(storeID))
	require.Contains(t, cli.mustRun(t, "stores", "list", "--org", cli.orgID), storeID)
}

func TestCreateStoreRefusesCodeInUse(t *testing.T) {
	t.Parallel()

	result := startCLIWithStores(t).createStore(t, "--code", "42")

	require.EqualError(t, result.err, `code "42" already belongs to store "Elm Street"`)
}

func TestImportStoresCreatesEachRow(t *testing.T) {
	t.Parallel()
	require.Equal(t, expectedStoreRows, startCLIWithStores(t).listRows(t, "stores"))
}

func TestImportStoresAgainChangesNothingAfterSpreadsheetDropsLeadingZeros(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)

	result := cli.importCSV(t, "stores", strings.Replace(storesCSV, "0042", "42", 1))

	require.Equal(t, "0 created, 0 updated, 3 unchanged.", result.stdout)
	require.Equal(t, expectedStoreRows, cli.listRows(t, "stores"))
}

func TestImportStoresMatchesByIDThenCodeThenName(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)
	storeID := cli.createStore(t, "--code", "7").stdout

	result := cli.importCSV(t, "stores", "id,code,name,timezone\n"+storeID+",8,Pier,UTC\n,101,Main Street,UTC\n,205,Cañon City,UTC")

	require.NoError(t, result.err)
	expectedRows := []string{"8|Pier|UTC", "101|Main Street|UTC", "205|Cañon City|UTC", "0042|Elm Street|America/Chicago"}
	require.Equal(t, expectedRows, cli.listRows(t, "stores"))
}

func TestImportStoresDryRunShowsChangesAndWritesNothing(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)

	result := cli.importCSV(t, "stores", "code,name,timezone\n7,Harbor,UTC\n42,Elm St,America/Chicago", "--dry-run")

	require.Equal(t, []string{
		"ACTION|CODE|NAME|TIMEZONE|ID",
		"create|7|Harbor|UTC|(new)",
		"update|0042|Elm Street -> Elm St|America/Chicago",
		"Dry run: 1 to create, 1 to update, 0 unchanged. Nothing was written.",
	}, splitRows(result.stdout))
	require.Equal(t, expectedStoreRows, cli.listRows(t, "stores"))
}

func TestImportStoresReportsEveryErrorAndWritesNothing(t *testing.T) {
	t.Parallel()
	cli := startCLI(t)
	otherStoreID := cli.withNewOrganization(t).createStore(t).stdout

	result := cli.importCSV(t, "stores", `code,name,timezone,id
1,Harbor,UTC
01,Pier,CST
,harbor,UTC
1.21E+03,,UTC
4,Airport,UTC,4
5,Station,UTC,`+otherStoreID)

	require.Equal(t, []string{
		`row 3: timezone "CST" is not an IANA zone name such as America/Chicago`,
		`row 3: duplicate code 1: it is also in row 2`,
		`row 4: duplicate name "harbor": it is also in row 2`,
		`row 5: code "1.21E+03" ` + scientificNotationCause,
		`row 5: name is empty`,
		`row 6: id "4" is not a UUID; a store number belongs in code`,
		`row 7: id ` + otherStoreID + ` belongs to a store of another organization`,
	}, result.getRowErrors(t))
	require.Empty(t, cli.listRows(t, "stores"))
}
