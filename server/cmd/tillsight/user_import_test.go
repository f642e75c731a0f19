package main

import (
	"encoding/csv"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/auth"
	"tillsight/internal/postgres/postgrestest"
)

const (
	usersHeader = "name,phone,role,stores\n"
	usersCSV    = usersHeader + "Ann Lee,+13125550100,reviewer,101;42\n=Bob Ray,+13125550101,admin,all\n"

	scientificNotationCause = "was turned into scientific notation by the spreadsheet, which drops digits; " +
		"format the column as text and enter the value again"
)

// importUsers also returns the path that it passed as --passwords-output.
func (c testCLI) importUsers(t *testing.T, content string, flags ...string) (commandResult, string) {
	t.Helper()
	passwordsPath := filepath.Join(t.TempDir(), "passwords.csv")
	return c.importCSV(t, "users", content, append(flags, "--passwords-output", passwordsPath)...), passwordsPath
}

func (r commandResult) getRowErrors(t *testing.T) []string {
	t.Helper()
	require.ErrorContains(t, r.err, "nothing was imported")
	return strings.Split(r.err.Error(), "\n")[1:]
}

// readPasswordRecords returns the name, phone and password of each user in a passwords file.
func readPasswordRecords(t *testing.T, path string) [][]string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	records, err := csv.NewReader(strings.NewReader(string(content))).ReadAll()
	require.NoError(t, err)
	return records[1:]
}

// requirePasswordsMatch requires that the file holds the current password of every user.
func (c testCLI) requirePasswordsMatch(t *testing.T, passwordsPath string) {
	t.Helper()
	databaseURL, err := c.environment.getDatabaseURL()
	require.NoError(t, err)
	database := postgrestest.OpenURL(t, databaseURL)
	records := readPasswordRecords(t, passwordsPath)
	require.Len(t, records, len(c.listRows(t, "users")))
	for _, record := range records {
		user, err := database.GetSignInUser(t.Context(), record[1])
		require.NoError(t, err)
		require.True(t, auth.VerifyPassword(user.PasswordHash, record[2]), user.Phone)
	}
}

func TestImportUsersReadsFileAsSpreadsheetSavesIt(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)
	storeID := cli.createStore(t, "--code", "7").stdout

	result, _ := cli.importUsers(t, "\ufeffStaff, North district;;;\r\n;;;\r\nSTORES;Role;Phone number;Name\r\n"+
		"42, 101;Reviewer;020 7946 0958;José Núñez\r\n;;;\r\n"+
		"\"main st, north; CAÑON CITY; "+storeID+"\";reviewer;+1 (312) 555-0100;O'Brien, Pat\r\n", "--phone-region", "gb")

	require.NoError(t, result.err)
	require.Equal(t, []string{
		"+442079460958|José Núñez|reviewer|active|101, 0042",
		"+13125550100|O'Brien, Pat|reviewer|active|7, 101, Cañon City",
	}, cli.listRows(t, "users"))
}

func TestImportUsersWritesPasswordsToOwnerOnlyFile(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)

	_, passwordsPath := cli.importUsers(t, usersCSV)

	info, err := os.Stat(passwordsPath)
	require.NoError(t, err)
	require.Equal(t, os.FileMode(0o600), info.Mode().Perm())
	cli.requirePasswordsMatch(t, passwordsPath)
}

func TestImportUsersEscapesFormulaInPasswordsFile(t *testing.T) {
	t.Parallel()

	_, passwordsPath := startCLIWithStores(t).importUsers(t, usersCSV)

	require.Equal(t, "'=Bob Ray", readPasswordRecords(t, passwordsPath)[1][0])
}

func TestPasswordsFileStartsWithByteOrderMark(t *testing.T) {
	t.Parallel()

	_, passwordsPath := startCLIWithStores(t).importUsers(t, usersCSV)

	content, err := os.ReadFile(passwordsPath)
	require.NoError(t, err)
	require.Regexp(t, "^\ufeffname,phone,password\n", string(content))
}

func TestImportUsersShowsHashingProgress(t *testing.T) {
	t.Parallel()

	result, _ := startCLIWithStores(t).importUsers(t, usersCSV)

	require.Contains(t, result.stderr, "Hashed 2 of 2 passwords.")
}

func TestImportUsersAgainChangesNothingAndKeepsPasswords(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)
	_, passwordsPath := cli.importUsers(t, usersCSV)

	result := cli.importCSV(t, "users", usersCSV, "--passwords-output", passwordsPath)

	require.Equal(t, "0 created, 0 updated, 2 unchanged.", result.stdout)
	cli.requirePasswordsMatch(t, passwordsPath)
}

func TestImportUsersUpdateKeepsPasswordAndDisabledStatus(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)
	_, passwordsPath := cli.importUsers(t, usersCSV)
	cli.mustRun(t, "users", "disable", "+13125550100")

	cli.importUsers(t, usersHeader+"Ann Park,(312) 555-0100,reviewer,101")

	require.Contains(t, cli.listRows(t, "users"), "+13125550100|Ann Park|reviewer|disabled|101")
	cli.requirePasswordsMatch(t, passwordsPath)
}

func TestImportUsersNeverOverwritesPasswordsFile(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)
	_, passwordsPath := cli.importUsers(t, usersCSV)

	result := cli.importCSV(t, "users", usersHeader+"Cy Poe,+13125550102,admin,", "--passwords-output", passwordsPath)

	require.ErrorIs(t, result.err, os.ErrExist)
	require.Len(t, cli.listRows(t, "users"), 2)
	cli.requirePasswordsMatch(t, passwordsPath)
}

func TestImportUsersDryRunShowsChangesAndWritesNothing(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)
	cli.importUsers(t, usersCSV)
	expectedRows := cli.listRows(t, "users")

	result, passwordsPath := cli.importUsers(t, usersHeader+"Ann Lee,+13125550100,reviewer,\nCy Poe,+13125550102,admin,", "--dry-run")

	require.Equal(t, []string{
		"ACTION|PHONE|NAME|ROLE|STATUS|STORES",
		"create|+13125550102|Cy Poe|admin|active|(all)",
		"update|+13125550100|Ann Lee|reviewer|active|101, 0042 -> (none)",
		"Dry run: 1 to create, 1 to update, 0 unchanged. Nothing was written.",
	}, splitRows(result.stdout))
	require.Equal(t, expectedRows, cli.listRows(t, "users"))
	require.NoFileExists(t, passwordsPath)
}

func TestImportUsersReportsEveryErrorAndWritesNothing(t *testing.T) {
	t.Parallel()
	cli := startCLIWithStores(t)
	cli.withNewOrganization(t).importUsers(t, usersHeader+"Eve Fox,+13125550199,admin,")

	result, passwordsPath := cli.importUsers(t, usersHeader+
		"Ann Lee,+13125550100,reviewer,101\n"+
		"Bob Ray,1.31256E+10,manager,101\n"+
		"Cy Poe,(312) 555-0100,reviewer,999\n"+
		"Jos\xe9,+13125550103,reviewer,101\n"+
		"Eve Fox,+13125550199,reviewer,101\n")

	require.Equal(t, []string{
		`row 3: phone "1.31256E+10" ` + scientificNotationCause,
		`row 3: role "manager" is neither reviewer nor admin`,
		`row 4: unknown store "999": no store of the organization has this code, name or id`,
		`row 4: duplicate phone +13125550100: it is also in row 2`,
		`row 5: the text is not UTF-8; save the file as "CSV UTF-8"`,
		`row 6: phone +13125550199 belongs to a user of another organization`,
	}, result.getRowErrors(t))
	require.Empty(t, cli.listRows(t, "users"))
	require.NoFileExists(t, passwordsPath)
}

func TestImportUsersRefusesAmbiguousStore(t *testing.T) {
	t.Parallel()
	cli := startCLI(t)
	require.NoError(t, cli.importCSV(t, "stores", "code,name,timezone\n1,Harbor,UTC\n205,Harbor,UTC\n1205,Pier,UTC").err)

	for _, storesCell := range []string{`"Harbor"`, `"1,205"`} {
		result, _ := cli.importUsers(t, usersHeader+"Ann Lee,+13125550100,reviewer,"+storesCell)

		require.ErrorContains(t, result.err, "row 2: ambiguous store "+storesCell)
	}
}
