from asfound.errors import ApiError, ErrorCode


class TeamPlanRequiredError(ApiError):
    status_code = 409
    code = ErrorCode.TEAM_PLAN_REQUIRED


class SeatLimitError(ApiError):
    status_code = 409
    code = ErrorCode.SEAT_LIMIT_REACHED


class AlreadyMemberError(ApiError):
    status_code = 409
    code = ErrorCode.ALREADY_MEMBER


class InvalidMemberError(ApiError):
    status_code = 409
    code = ErrorCode.INVALID_MEMBER


class TeamHasMembersError(ApiError):
    status_code = 409
    code = ErrorCode.TEAM_HAS_MEMBERS
